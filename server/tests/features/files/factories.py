from io import BytesIO

from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def encode_image(size=(40, 30), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "green").save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client):
    return client.upload_file(encode_image(), "фото.jpg").json["id"]


def upload_pdf(client):
    return client.upload_file(PDF_CONTENT, "Акт №5.pdf").json["id"]
