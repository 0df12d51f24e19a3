from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 40), "teal")).save(output, image_format, **options)
    return output.getvalue()


def upload_card(client, content=None, side="front"):
    file = (BytesIO(encode_image() if content is None else content), "card.jpg")
    return client.put(f"/profile/insurance-card/{side}", data={"file": file})
