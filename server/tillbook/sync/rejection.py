from tillbook.sync.schemas import RejectionCode


class ChangeRejectedError(Exception):
    """Refuses one change of a push. Raise it before the change has altered anything."""

    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code: RejectionCode = code
        self.message = message
