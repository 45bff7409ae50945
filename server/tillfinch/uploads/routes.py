from flask import Response
from pydantic import Field

from tillfinch.auth.access import PUBLIC
from tillfinch.routing import create_blueprint
from tillfinch.schemas import RequestModel
from tillfinch.uploads import service

JPEG_RESPONSE = {
    "description": "The image.",
    "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}},
}

blueprint = create_blueprint("uploads")


class UploadPath(RequestModel):
    file_name: str = Field(pattern=r"^[0-9a-f]{32}\.jpg$")


@blueprint.get("/uploads/<fileName>", security=PUBLIC, responses={200: JPEG_RESPONSE})
def get_public_image(path: UploadPath) -> Response:
    return service.send_public_image(path.file_name)
