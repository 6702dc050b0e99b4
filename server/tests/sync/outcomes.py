from dev.api_client import ApiClient


def push_outcomes(client: ApiClient, *changes: object) -> list[str]:
    """Return each change's rejection code, or its status if it has none."""
    return [result["code"] or result["status"] for result in client.push(*changes)["results"]]
