from io import BytesIO
from uuid import UUID

import pytest
from PIL import Image, ImageEnhance, ImageFilter
from sqlalchemy import delete

from dev.drawings import Scene, draw_photo
from jacaranda.gateways.text_classifier import fit_model
from jacaranda.gateways.text_classifier.corpus import load_corpus
from jacaranda.gateways.text_classifier.features import list_concepts, normalize_text
from jacaranda.models.training_examples import TrainingExample
from jacaranda.models.users import User
from jacaranda.models.visit_evidence import PhotoPhase
from jacaranda.services import classifier_training
from jacaranda.services.training_examples import load_adopted_examples
from tests.support.builders import create_owner, create_photo, upload_file
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_quoted_job, create_submitted_job


async def post_scan(owner, description="The kitchen tap is dripping", photo_key=None):
    body = {"description": description, "photoKeys": [photo_key or await create_photo(owner)]}
    return await owner.post("/requests/scan", body)


def classify_text(text):
    return fit_model(()).classify_texts([text])[0]


@pytest.fixture
def small_corpus(monkeypatch):
    """Shortens the fits that `train_classifier` compares."""
    corpus = load_corpus()[::12]
    monkeypatch.setattr(classifier_training, "load_corpus", lambda: corpus)


async def confirm_new_term(harness):
    """Support quotes garden requests that use a term which the corpus lacks."""
    owner = await create_owner(harness)
    for number in range(12):
        description = f"Zorblax quibnut number {number}"
        await create_quoted_job(harness, owner=owner, description=description, category="garden")
    return owner


async def test_scan_suggests_category_and_urgency_from_the_description(harness):
    owner = await create_owner(harness)

    result = read_body(await post_scan(owner, "A pipe burst and the bathroom is flooding"))

    assert (result["category"], result["urgency"]) == ("plumbing", "emergency")


async def test_scan_returns_503_when_the_classifier_times_out(harness):
    harness.fakes.classifier.times_out = True

    assert read_error(await post_scan(await create_owner(harness))) == (503, "scan_unavailable")


async def test_scan_of_another_owners_photo_returns_404(harness):
    photo_key = await create_photo(await create_owner(harness))

    response = await post_scan(await create_owner(harness), photo_key=photo_key)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("transform", "expected"),
    [
        (lambda image: image, []),
        (lambda image: ImageEnhance.Brightness(image).enhance(0.1), ["dark"]),
        (lambda image: image.filter(ImageFilter.GaussianBlur(8)), ["blurred"]),
    ],
    ids=["sharp", "dark", "blurred"],
)
async def test_scan_reports_an_unusable_photo(harness, transform, expected):
    owner, buffer = await create_owner(harness), BytesIO()
    transform(Image.open(BytesIO(draw_photo(Scene.SINK, PhotoPhase.BEFORE)))).save(buffer, "JPEG")
    photo_key = read_body(await upload_file(owner, buffer.getvalue()))["fileKey"]

    result = read_body(await post_scan(owner, photo_key=photo_key))

    assert result["unusablePhotos"] == [{"fileKey": photo_key, "problem": p} for p in expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The air conditioning rattles at night", "electrical"),
        ("La persiana del salón no sube", "handyman"),
        ("Das Wasser im Pool ist ganz grün", "pool"),
        ("Kan iemand de heg komen snoeien", "garden"),
        ("Vi behöver städning av lägenheten", "cleaning"),
        ("Il y a des cafards sous le lit", "other"),
    ],
)
def test_model_classifies_each_language(text, expected):
    assert classify_text(text).category == expected


def test_case_and_accents_do_not_change_the_result():
    assert classify_text("FUGA EN LA TUBERIA DEL BANO") == classify_text(
        "Fuga en la tubería del baño"
    )


def test_negated_term_is_its_own_concept():
    assert set(list_concepts(normalize_text("No smoke"))) == {"not_fire", "not_emergency"}


@pytest.mark.parametrize("text", ["xqzv jjkw ppqq", "?!?!?!?!?!"])
def test_text_without_meaning_is_other_and_no_emergency(text):
    result = classify_text(text)

    assert (result.category, result.urgency) == ("other", "normal")


def test_corpus_has_no_duplicate_text():
    texts = [normalize_text(row.text) for row in load_corpus()]

    assert len(set(texts)) == len(texts)


@pytest.mark.usefixtures("small_corpus")
async def test_training_adopts_confirmed_requests_that_improve_the_score(harness):
    await confirm_new_term(harness)

    outcome = await classifier_training.train_classifier(harness.runtime)

    assert outcome.candidate_score > outcome.current_score
    assert len(await harness.list_rows(TrainingExample)) == 12


@pytest.mark.usefixtures("small_corpus")
async def test_training_keeps_the_model_unless_the_score_improves(harness):
    await create_submitted_job(harness)
    # This text is held out, so both models are fitted on the same rows.
    await create_quoted_job(harness, description="Pool pump number 3 hums")

    outcome = await classifier_training.train_classifier(harness.runtime)

    assert (outcome.confirmed_count, outcome.is_replaced) == (1, False)
    assert await harness.list_rows(TrainingExample) == []


async def test_deleted_owners_text_leaves_the_training_data(harness):
    job = await create_quoted_job(harness)
    async with harness.runtime.open_transaction() as context:
        example = TrainingExample(request_id=UUID(job.request_id), category="pool", urgency="low")
        context.session.add(example)

    async with harness.runtime.open_transaction() as context:
        count_before = len(await load_adopted_examples(context))
        await context.session.execute(delete(User).filter_by(id=UUID(job.owner.id)))

        assert (count_before, await load_adopted_examples(context)) == (1, {})
