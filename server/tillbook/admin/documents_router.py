import re
from typing import Annotated, get_args

from fastapi import APIRouter, Query, Request, Response, status
from fastapi.responses import StreamingResponse

from tillbook.admin.access import CurrentOwner
from tillbook.admin.document_detail import find_document_detail
from tillbook.admin.document_export import stream_csv
from tillbook.admin.document_list import DocumentParameters, load_document_page, load_summaries
from tillbook.admin.document_status import StatusFilter
from tillbook.admin.pages import render_page, renderer
from tillbook.admin.paging import PAGE_SIZE, build_page_links
from tillbook.admin.paths import DOCUMENTS_PATH, build_url
from tillbook.admin.records import load_store_names
from tillbook.dependencies import Context, DatabaseSession
from tillbook.sync.document_schemas import DocumentType
from tillbook.sync.fields import UUID_PATTERN

EXPORT_HEADERS = {
    "Content-Disposition": 'attachment; filename="tillbook-documents.csv"',
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}

Parameters = Annotated[DocumentParameters, Query()]

router = APIRouter()


@router.get("/documents")
def list_documents(
    request: Request, parameters: Parameters, owner: CurrentOwner, session: DatabaseSession
) -> Response:
    page = load_document_page(session, owner.shop.id, parameters, PAGE_SIZE)
    return render_page(
        request,
        "documents.html",
        owner=owner,
        parameters=parameters,
        summaries=load_summaries(session, owner.shop.id, page.ids),
        links=build_page_links(DOCUMENTS_PATH, parameters, page),
        export_url=build_url(f"{DOCUMENTS_PATH}.csv", parameters.get_filters()),
        document_types=get_args(DocumentType),
        statuses=get_args(StatusFilter),
        store_names=load_store_names(session, owner.shop.id),
    )


@router.get("/documents.csv")
async def export_documents(
    request: Request, parameters: Parameters, owner: CurrentOwner, context: Context
) -> Response:
    chunks = stream_csv(context, owner.shop.id, parameters, renderer.create_localizer(request))
    return StreamingResponse(chunks, media_type="text/csv", headers=EXPORT_HEADERS)


@router.get("/documents/{document_id}")
def show_document(
    request: Request, document_id: str, owner: CurrentOwner, session: DatabaseSession
) -> Response:
    is_id = re.fullmatch(UUID_PATTERN, document_id)
    detail = find_document_detail(session, owner.shop.id, document_id) if is_id else None
    if detail is None:
        return render_page(request, "not_found.html", status.HTTP_404_NOT_FOUND, owner=owner)
    return render_page(request, "document.html", owner=owner, detail=detail)
