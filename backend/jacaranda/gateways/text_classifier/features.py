"""Word and character n-grams, and concepts that the six languages share."""

import re
from collections.abc import Iterable
from functools import cache
from itertools import combinations

from anyascii import anyascii
from sklearn.feature_extraction.text import HashingVectorizer, TfidfTransformer, TfidfVectorizer
from sklearn.pipeline import FeatureUnion, make_pipeline

from jacaranda.gateways.text_classifier.corpus import load_terms

# A shorter term must be a whole word. From the second length it also matches inside a compound.
MIN_PREFIX_LENGTH, MIN_INFIX_LENGTH = 4, 6
NEGATION_WINDOW_CHARACTERS = 30
# A negation word that at most one word separates from the end of the searched text.
NEGATION_PATTERN = re.compile(
    r"\b(no|not|without|nothing|nobody|sin|ni|kein\w*|nicht|ohne|geen|niet|zonder"
    r"|ingen|inget|inga|inte|utan|pas|sans|aucun\w*) (\w+ )?$"
)
# Hashing bounds the memory, whatever the number of examples.
CHARACTER_FEATURE_COUNT, WORD_FEATURE_COUNT = 2**16, 2**15
FEATURE_WEIGHTS = {"characters": 1, "words": 0.5, "concepts": 0.2, "concept_pairs": 0.08}


def normalize_text(text: str) -> str:
    """Drop case, accents and punctuation."""
    return " ".join(re.findall(r"[a-z0-9]+", anyascii(text).lower()))


def _compile_terms(terms: Iterable[str]) -> re.Pattern[str]:
    ordered_terms = sorted({normalize_text(term) for term in terms}, key=lambda t: (-len(t), t))
    infixes = [term for term in ordered_terms if len(term) >= MIN_INFIX_LENGTH]
    word_starts = [
        term if len(term) >= MIN_PREFIX_LENGTH else rf"{term}\b"
        for term in ordered_terms
        if len(term) < MIN_INFIX_LENGTH
    ]
    return re.compile(rf"{'|'.join(infixes)}|\b(?:{'|'.join(word_starts)})")


@cache
def _load_concept_patterns() -> dict[str, re.Pattern[str]]:
    terms_by_concept = load_terms("glossary.tsv") | load_terms("cues.tsv")
    return {concept: _compile_terms(terms) for concept, terms in terms_by_concept.items()}


def _is_negated(text: str, index: int) -> bool:
    return bool(NEGATION_PATTERN.search(text, max(0, index - NEGATION_WINDOW_CHARACTERS), index))


def list_concepts(text: str) -> list[str]:
    """Return one concept for each known term in the normalized `text`."""
    return [
        f"not_{concept}" if _is_negated(text, match.start()) else concept
        for concept, pattern in _load_concept_patterns().items()
        for match in pattern.finditer(text)
    ]


def list_concept_pairs(text: str) -> list[str]:
    """A linear model needs the pair to tell "smell" with "gas" from either alone."""
    return ["+".join(pair) for pair in combinations(sorted(set(list_concepts(text))), 2)]


def create_vectorizer() -> FeatureUnion:
    """Return an unfitted transformer of normalized texts."""
    counting = {"alternate_sign": False, "norm": None}
    ngram_counters = {
        "characters": HashingVectorizer(
            analyzer="char_wb", ngram_range=(3, 6), n_features=CHARACTER_FEATURE_COUNT, **counting
        ),
        "words": HashingVectorizer(ngram_range=(1, 2), n_features=WORD_FEATURE_COUNT, **counting),
    }
    concept_analyzers = {"concepts": list_concepts, "concept_pairs": list_concept_pairs}
    transformers = [
        (name, make_pipeline(counter, TfidfTransformer(sublinear_tf=True)))
        for name, counter in ngram_counters.items()
    ] + [
        (name, TfidfVectorizer(analyzer=analyzer, use_idf=False, norm=None, sublinear_tf=True))
        for name, analyzer in concept_analyzers.items()
    ]
    return FeatureUnion(transformers, transformer_weights=FEATURE_WEIGHTS)
