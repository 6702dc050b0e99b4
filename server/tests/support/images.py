from io import BytesIO

from httpx2 import Response
from PIL import Image

from dev.api_client import ApiClient


def create_image(image_format: str = "JPEG", size: tuple[int, int] = (8, 8)) -> bytes:
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format)
    return output.getvalue()


def upload_image(client: ApiClient, file_name: str, content: bytes) -> Response:
    return client.request("PUT", f"/images/{file_name}", files={"file": (file_name, content)})
