from io import BytesIO

GTIN = "4607001770015"
FIELDS = {"gtin": GTIN, "name": "Kefir 1%", "brand": "Zarya", "category": "dairy_eggs"}


def post_product(client, content=None, **fields):
    photo = {} if content is None else {"photo": (BytesIO(content), "../photo.jpg")}
    return client.post(
        "/products", data=FIELDS | photo | fields, content_type="multipart/form-data"
    )


def count_files(directory):
    return len(list(directory.rglob("*.jpg")))
