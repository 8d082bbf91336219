from io import BytesIO

from pypdf import PdfReader


def extract_pdf_text(content):
    """Return the text of every page, with each run of whitespace as one space."""
    return " ".join(" ".join(p.extract_text() for p in PdfReader(BytesIO(content)).pages).split())
