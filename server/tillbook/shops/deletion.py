from sqlalchemy import delete
from sqlalchemy.orm import Session

from tillbook.auth.identity import Identity
from tillbook.auth.models import SignInCode, User
from tillbook.files.models import OrphanedDirectory
from tillbook.files.tasks import DELETE_SHOP_FILES_TASK
from tillbook.shops.locking import lock_shop
from tillbook.shops.models import Invitation, Shop
from tillbook.shops.service import lock_membership
from tillbook.signals.publishing import publish_signal
from tillbook.task_queue import TaskQueue


def delete_account(session: Session, task_queue: TaskQueue, identity: Identity) -> None:
    """Delete the user and, for the primary owner, the shop. Foreign keys cascade to the rest."""
    user = identity.user
    membership = lock_membership(session, user)
    deleted_shop_id = membership.shop_id if membership and membership.is_primary_owner else None
    if membership is not None:
        lock_shop(session, membership.shop_id)
        publish_signal(session, membership.shop_id, "account")
    if deleted_shop_id is not None:
        session.execute(delete(Shop).filter_by(id=deleted_shop_id))
        session.add(OrphanedDirectory(deleted_shop_id=deleted_shop_id))

    session.execute(delete(SignInCode).filter_by(address=user.phone or user.email))
    session.execute(delete(Invitation).filter_by(phone=user.phone))
    session.execute(delete(User).filter_by(id=user.id))
    session.commit()
    if deleted_shop_id is not None:
        task_queue.enqueue(DELETE_SHOP_FILES_TASK, str(deleted_shop_id))
