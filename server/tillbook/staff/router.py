from uuid import UUID

from fastapi import APIRouter, status

from tillbook.auth.dependencies import OwnerActor
from tillbook.dependencies import AppSettings, AppTaskQueue, DatabaseSession
from tillbook.staff import invitations, service
from tillbook.staff.schemas import InvitationRequest, StaffAccess, StaffInvitation, StaffList
from tillbook.staff.tasks import DELIVER_INVITATION_TASK

# Only inviting needs a paid plan: an owner whose plan has lapsed can still take access away.
router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
def list_staff(actor: OwnerActor, session: DatabaseSession) -> StaffList:
    return service.list_staff(session, actor.shop.id)


@router.post("/invitations", status_code=status.HTTP_201_CREATED)
def create_invitation(
    body: InvitationRequest,
    actor: OwnerActor,
    session: DatabaseSession,
    settings: AppSettings,
    task_queue: AppTaskQueue,
) -> StaffInvitation:
    """Invite by SMS. Errors: `plan_required`, `invalid_address`, `already_member`."""
    invitation = invitations.create_invitation(session, settings, actor.shop.id, body)
    session.commit()
    task_queue.enqueue(DELIVER_INVITATION_TASK, str(invitation.id))
    return StaffInvitation.model_validate(invitation)


@router.delete("/invitations/{invitation_id}", status_code=status.HTTP_204_NO_CONTENT)
def cancel_invitation(invitation_id: UUID, actor: OwnerActor, session: DatabaseSession) -> None:
    invitations.cancel_invitation(session, actor.shop.id, invitation_id)


@router.put("/members/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
def update_member(
    user_id: UUID, body: StaffAccess, actor: OwnerActor, session: DatabaseSession
) -> None:
    """Errors: `primary_owner`."""
    service.update_member(session, actor.shop.id, user_id, body)


@router.delete("/members/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
def remove_member(user_id: UUID, actor: OwnerActor, session: DatabaseSession) -> None:
    """Refuse the user from their next request. Errors: `primary_owner`."""
    service.remove_member(session, actor.shop.id, user_id)
