from datetime import date, timedelta

from dev.drawings import Scene, draw_photo
from dev.logins import KARIN
from dev.seed import Seeder
from jacaranda.core.pdf import TITLE, build_paragraph, render_pdf
from jacaranda.models.files import FilePurpose
from jacaranda.models.log_entries import LogEntryColour as Colour
from jacaranda.models.log_entries import LogEntryKind as Kind
from jacaranda.models.visit_evidence import PhotoPhase
from jacaranda.schemas.documents import DocumentInput
from jacaranda.schemas.log_entries import LogEntryInput
from jacaranda.schemas.users import UserPatch
from jacaranda.services.documents import create_document
from jacaranda.services.files import insert_file, store_upload
from jacaranda.services.log_entries import create_log_entry
from jacaranda.services.users import update_profile

# fmt: off
# Property, age in days, kind, colour, title and body.
LOG_ENTRIES = [
    ("Villa Azahar", 6, Kind.NOTE, Colour.RED, "Damp patch in the guest room",
        "Behind the wardrobe, about 30 cm wide. Check again after the next rain."),
    ("Villa Azahar", 40, Kind.INSTALLATION, None, "Air conditioning installed",
        "Main bedroom. Daikin Perfera, three years of warranty."),
    ("Villa Azahar", 58, Kind.REPAIR, None, "Válvula del baño replaced",
        "The shut-off valve under the basin had seized."),
    ("Villa Azahar", 96, Kind.NOTE, None, "Water meter reading", "1,284 m³ when we left."),
    ("Villa Azahar", 150, Kind.INSTALLATION, None, "Drip irrigation for the orange trees",
        "The timer is in the pump room. Runs at 06:00 on Mondays and Thursdays."),
    ("Ático del Mar", 75, Kind.REPAIR, None, "Terrace awning restitched", "After the levante."),
    ("Casa Lucía", 120, Kind.INSTALLATION, None, "New water heater", "80 litres, on the roof."),
]
# Property, age in days, title and file name.
DOCUMENTS = [
    ("Villa Azahar", 3, "Home insurance policy", "Hemförsäkring Villa Azahar.pdf"),
    ("Villa Azahar", 40, "Air conditioning warranty", "Garantía Daikin.pdf"),
    ("Villa Azahar", 64, "Fuse board labels", "fuse-board.jpg"),
    ("Villa Azahar", 210, "Energy certificate", "Certificado energético.pdf"),
    ("Ático del Mar", 30, "Community meeting minutes", "Acta de la junta.pdf"),
]
# fmt: on


def build_file_content(title: str, file_name: str) -> bytes:
    if file_name.endswith(".jpg"):
        return draw_photo(Scene.FUSE_BOARD, PhotoPhase.AFTER)
    return render_pdf([build_paragraph(title, TITLE)], title=title, footer_text="Sample document")


async def insert_records(seeder: Seeder) -> None:
    async with seeder.open_transaction() as context:
        today: date = context.now.date()
        for name, age_days, kind, colour, title, body in LOG_ENTRIES:
            entry = LogEntryInput(
                kind=kind, colour=colour, title=title, body=body, date=today - timedelta(age_days)
            )
            owner, property_id = seeder.property_owners[name], seeder.property_ids[name]
            await create_log_entry(context, owner, property_id, entry)

        for name, age_days, title, file_name in DOCUMENTS:
            owner, content = seeder.property_owners[name], build_file_content(title, file_name)
            upload = await store_upload(context, owner.id, FilePurpose.DOCUMENT, file_name, content)
            file_key = await insert_file(context, upload)
            form = DocumentInput(title=title, file_key=file_key, date=today - timedelta(age_days))
            await create_document(context, owner, seeder.property_ids[name], form)

        await update_profile(context, seeder.actors[KARIN], UserPatch(phone="+46 70 174 06 05"))
