from io import BytesIO

from PIL import Image

MAX_SOURCE_PIXEL_COUNT = 8_000_000
# Four metres of paper.
MAX_RECEIPT_HEIGHT = 32_000
# A printer decodes a whole image in its memory, and rejects one that is too tall. This is 250 mm.
MAX_PAGE_HEIGHT = 2_000
# Above the midpoint, so that thin anti-aliased strokes still print.
BLACK_THRESHOLD = 160


def convert_strip(png: bytes, dot_count: int, max_height: int) -> Image.Image:
    with Image.open(BytesIO(png), formats=["PNG"]) as source:
        # Both sizes come from the header, before any pixel is decoded.
        height = max(1, round(source.height * dot_count / source.width))
        if source.width * source.height > MAX_SOURCE_PIXEL_COUNT or height > max_height:
            raise ValueError(f"The strip is too large: size={source.size}, {max_height=}.")
        paper = Image.new("RGBA", source.size, "white")
        grayscale = Image.alpha_composite(paper, source.convert("RGBA")).convert("L")
    resized = grayscale.resize((dot_count, height), Image.Resampling.LANCZOS)
    return resized.point(lambda level: 0 if level < BLACK_THRESHOLD else 255, mode="1")


def encode_page(receipt: Image.Image, top: int) -> bytes:
    output = BytesIO()
    bottom = min(top + MAX_PAGE_HEIGHT, receipt.height)
    receipt.crop((0, top, receipt.width, bottom)).save(output, "PNG")
    return output.getvalue()


def convert_receipt(strip_pngs: list[bytes], dot_count: int) -> list[bytes]:
    """Return the strips as black-and-white PNG pages that are `dot_count` wide, top to bottom."""
    strips: list[Image.Image] = []
    height = 0
    for png in strip_pngs:
        strips.append(convert_strip(png, dot_count, MAX_RECEIPT_HEIGHT - height))
        height += strips[-1].height

    receipt = Image.new("1", (dot_count, height))
    top = 0
    for strip in strips:
        receipt.paste(strip, (0, top))
        top += strip.height
    return [encode_page(receipt, page_top) for page_top in range(0, height, MAX_PAGE_HEIGHT)]
