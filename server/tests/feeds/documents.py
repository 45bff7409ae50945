"""Builders of feed documents."""


def build_offer(gtin, price="89.90", *, attributes="", children=""):
    barcode = f"<barcode>{gtin}</barcode>" if gtin else ""
    return f"<offer {attributes}>{barcode}<price>{price}</price>{children}</offer>"


def build_yml(*offers, encoding="utf-8", doctype="", currency="RUR"):
    lines = [
        f'<?xml version="1.0" encoding="{encoding}"?>{doctype}',
        "<yml_catalog><shop><name>Гринмарт</name>",
        f'<currencies><currency id="{currency}" rate="1"/></currencies><offers>',
        *offers,
        "</offers></shop></yml_catalog>",
    ]
    return "\n".join(lines).encode(encoding)
