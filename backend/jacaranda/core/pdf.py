"""The font, styles and page frame that every PDF shares.

Render through `run_rendering`: its single thread also protects the font objects, which documents
share and which are not thread-safe.
"""

import unicodedata
from collections.abc import Sequence
from importlib.resources import files
from io import BytesIO
from typing import Any
from xml.sax.saxutils import escape

from anyascii import anyascii
from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Paragraph, Table

PDF_MEDIA_TYPE = "application/pdf"

BRAND = HexColor("#7C3AED")
BRAND_FOREGROUND = HexColor("#5B21B6")
BRAND_TINT = HexColor("#F3E8FF")
HIGHLIGHT = HexColor("#EC4899")
OUTLINE = HexColor("#EADCFB")
TEXT_PRIMARY = HexColor("#1F1633")
TEXT_SECONDARY = HexColor("#6B5E82")

PAGE_WIDTH, PAGE_HEIGHT = A4
PAGE_MARGIN = 18 * mm
HEADER_HEIGHT = 34 * mm
FOOTER_HEIGHT = 22 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN


def _register_font(font_name: str) -> TTFont:
    font_file = files("jacaranda") / "fonts" / f"{font_name}.ttf"
    font = TTFont(font_name, BytesIO(font_file.read_bytes()))
    registerFont(font)
    return font


REGULAR_FONT, BOLD_FONT = "Nunito-Medium", "Nunito-ExtraBold"
_COVERED_CODE_POINTS = frozenset(_register_font(REGULAR_FONT).face.charToGlyph)
_register_font(BOLD_FONT)
# The pure-Python ASCII85 encoder would dominate the cost of embedding an image.
rl_config.useA85 = 0

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=10, leading=14, textColor=TEXT_PRIMARY
)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8.5, leading=11.5, textColor=TEXT_SECONDARY)
LABEL = ParagraphStyle("label", CAPTION, fontName=BOLD_FONT, textColor=BRAND_FOREGROUND)
HEADING = ParagraphStyle("heading", STRONG, fontSize=13, leading=17, spaceBefore=12, spaceAfter=4)
TITLE = ParagraphStyle("title", STRONG, fontSize=22, leading=27)


def align_right(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name}_right", style, alignment=TA_RIGHT)


def _transliterate_missing_glyphs(text: str) -> str:
    """Nunito covers Latin and Cyrillic. Other characters would be drawn as empty boxes."""
    return "".join(
        character if ord(character) in _COVERED_CODE_POINTS else anyascii(character)
        for character in unicodedata.normalize("NFC", text)
    )


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Return `text` as literal text, with its line breaks. Markup in it is not interpreted."""
    lines = (escape(_transliterate_missing_glyphs(line)) for line in text.splitlines())
    return Paragraph("<br/>".join(lines), style)


def build_table(
    rows: Sequence[list[Any]], column_fractions: Sequence[float], *, has_header: bool = True
) -> Table:
    """Return a ruled, full-width table. A header row is tinted and repeats on every page."""
    commands: list[tuple[Any, ...]] = [
        ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, -1), 6),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
        ("LINEBELOW", (0, 0), (-1, -1), 0.75, OUTLINE),
    ]
    if has_header:
        commands.append(("BACKGROUND", (0, 0), (-1, 0), BRAND_TINT))
    widths = [fraction * CONTENT_WIDTH for fraction in column_fractions]
    return Table(rows, widths, style=commands, repeatRows=int(has_header))


def _draw_page_frame(canvas: Canvas, footer_text: str) -> None:
    canvas.saveState()
    baseline = PAGE_HEIGHT - 22 * mm
    canvas.setFillColor(BRAND)
    canvas.rect(0, PAGE_HEIGHT - 5 * mm, PAGE_WIDTH, 5 * mm, stroke=0, fill=1)
    canvas.setFont(BOLD_FONT, 19)
    canvas.drawString(PAGE_MARGIN, baseline, "Jacaranda")
    canvas.setFillColor(HIGHLIGHT)
    dot_x = PAGE_MARGIN + canvas.stringWidth("Jacaranda") + 4
    canvas.circle(dot_x, baseline + 2.2, 2.2, stroke=0, fill=1)

    canvas.setFillColor(TEXT_SECONDARY)
    canvas.setFont(REGULAR_FONT, CAPTION.fontSize)
    canvas.drawRightString(PAGE_WIDTH - PAGE_MARGIN, 12 * mm, str(canvas.getPageNumber()))
    footer = build_paragraph(footer_text, CAPTION)
    footer.wrapOn(canvas, CONTENT_WIDTH - 12 * mm, FOOTER_HEIGHT)
    footer.drawOn(canvas, PAGE_MARGIN, 11 * mm)
    canvas.restoreState()


def render_pdf(flowables: Sequence[Flowable], *, title: str, footer_text: str) -> bytes:
    """Lay `flowables` out on A4 pages. Equal input gives equal bytes."""
    buffer = BytesIO()
    content_height = PAGE_HEIGHT - HEADER_HEIGHT - FOOTER_HEIGHT
    frame = Frame(PAGE_MARGIN, FOOTER_HEIGHT, CONTENT_WIDTH, content_height, 0, 0, 0, 0)
    template = PageTemplate(
        frames=[frame], onPage=lambda canvas, _: _draw_page_frame(canvas, footer_text)
    )
    document = BaseDocTemplate(
        buffer,
        pagesize=A4,
        pageTemplates=[template],
        title=title,
        author="Jacaranda",
        initialFontName=REGULAR_FONT,
        invariant=True,
    )
    document.build(list(flowables))
    return buffer.getvalue()
