from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image, image_format="PNG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def upload_photo(client, content=None):
    if content is None:
        content = encode_image(Image.new("RGB", (64, 64), "red"))
    upload = SimpleUploadedFile("photo.jpg", content, content_type="image/jpeg")
    return client.put("/me/photo", {"photo": upload}, format="multipart")
