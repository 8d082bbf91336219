"""Linear models for category and urgency. Equal examples give an equal model."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize_scalar
from scipy.sparse import csr_matrix
from scipy.special import log_softmax, softmax
from sklearn.model_selection import KFold
from sklearn.naive_bayes import ComplementNB
from sklearn.svm import LinearSVC

from jacaranda.gateways.classifier import Classification, LabelledText
from jacaranda.gateways.text_classifier.corpus import load_terms
from jacaranda.gateways.text_classifier.features import create_vectorizer, normalize_text
from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency

CATEGORIES, URGENCIES = list(Category), list(Urgency)
EMERGENCY_INDEX = URGENCIES.index(Urgency.EMERGENCY)
MIN_CONFIDENCE = 0.3
# The share of other requests that may be called an emergency, in exchange for missing few.
FALSE_ALARM_RATE = 0.07
FOLD_COUNT = 4
GLOSSARY_TERM_WEIGHT = 0.5
CATEGORY_BAYES_WEIGHT, URGENCY_BAYES_WEIGHT = 0.3, 0.03

Scores = NDArray[np.float64]
Indices = NDArray[np.int_]


@dataclass(frozen=True)
class LinearScorer:
    # One row per feature and one column per label.
    weights: NDArray[np.float32]
    intercepts: Scores

    def calculate_scores(self, features: csr_matrix) -> Scores:
        return np.asarray(features.astype(np.float32) @ self.weights + self.intercepts)


@dataclass(frozen=True)
class TrainingTask:
    """The rows of one label type: `example_count` examples, followed by glossary terms."""

    features: csr_matrix
    labels: Indices
    example_count: int
    bayes_weight: float

    def fit_scorer(self, example_indices: Indices) -> LinearScorer:
        """Add an SVM to naive Bayes, which makes more of a term that it has seen only once."""
        rows = np.concatenate([example_indices, np.arange(self.example_count, len(self.labels))])
        features, labels = self.features[rows], self.labels[rows]
        row_weights = np.where(rows < self.example_count, 1, GLOSSARY_TERM_WEIGHT)
        svm = LinearSVC(tol=0.01, random_state=0).fit(features, labels, row_weights)
        bayes = ComplementNB(alpha=0.1).fit(features, labels)
        weights = svm.coef_ + self.bayes_weight * bayes.feature_log_prob_
        return LinearScorer(np.ascontiguousarray(weights.T, np.float32), svm.intercept_)

    def calculate_held_out_scores(self) -> Scores:
        scores = np.zeros((self.example_count, self.labels.max() + 1))
        for training, held_out in KFold(FOLD_COUNT, shuffle=True, random_state=0).split(scores):
            scores[held_out] = self.fit_scorer(training).calculate_scores(self.features[held_out])
        return scores


def _fit_score_scale(scores: Scores, labels: Indices) -> float:
    """Return the factor that calibrates the softmax of held-out `scores` (temperature scaling)."""

    def calculate_log_loss(scale: float) -> float:
        return -float(log_softmax(scale * scores, axis=1)[np.arange(len(labels)), labels].mean())

    return float(minimize_scalar(calculate_log_loss, bounds=(0.01, 20), method="bounded").x)


def _calculate_emergency_margins(scores: Scores) -> Scores:
    best_other_scores = np.delete(scores, EMERGENCY_INDEX, axis=1).max(axis=1)
    return np.asarray(scores[:, EMERGENCY_INDEX] - best_other_scores / 2)


class TextModel:
    """Construction fits the model, which takes seconds of CPU time."""

    def __init__(self, examples: Sequence[LabelledText]) -> None:
        glossary = [
            (label, term) for label, terms in load_terms("glossary.tsv").items() for term in terms
        ]
        texts = [example.text for example in examples] + [term for _, term in glossary]
        self._vectorizer = create_vectorizer()
        features = self._vectorizer.fit_transform([normalize_text(text) for text in texts]).tocsr()
        example_count = len(examples)

        def build_task(classes: Sequence[str], labels: list[str], weight: float) -> TrainingTask:
            row_labels = labels + [label for label, _ in glossary]
            rows = [index for index, label in enumerate(row_labels) if label in classes]
            label_indices = np.array([classes.index(row_labels[index]) for index in rows])
            return TrainingTask(features[rows], label_indices, example_count, weight)

        task = build_task(CATEGORIES, [row.category for row in examples], CATEGORY_BAYES_WEIGHT)
        held_out_scores = task.calculate_held_out_scores()
        self._score_scale = _fit_score_scale(held_out_scores, task.labels[:example_count])
        self._category_scorer = task.fit_scorer(np.arange(example_count))

        task = build_task(URGENCIES, [row.urgency for row in examples], URGENCY_BAYES_WEIGHT)
        margins = _calculate_emergency_margins(task.calculate_held_out_scores())
        other_margins = margins[task.labels[:example_count] != EMERGENCY_INDEX]
        self._emergency_threshold = np.quantile(other_margins, 1 - FALSE_ALARM_RATE)
        self._urgency_scorer = task.fit_scorer(np.arange(example_count))

    def classify_texts(self, texts: Sequence[str]) -> list[Classification]:
        """`confidence` is the probability of the best category, also where "other" replaces it."""
        features = self._vectorizer.transform([normalize_text(text) for text in texts])
        category_scores = self._category_scorer.calculate_scores(features)
        probabilities = softmax(self._score_scale * category_scores, axis=1)
        urgency_scores = self._urgency_scorer.calculate_scores(features)
        is_emergency = _calculate_emergency_margins(urgency_scores) > self._emergency_threshold
        urgency_scores[:, EMERGENCY_INDEX] = np.where(is_emergency, np.inf, -np.inf)
        return [
            Classification(
                CATEGORIES[row.argmax()] if row.max() >= MIN_CONFIDENCE else Category.OTHER,
                URGENCIES[urgency_index],
                round(float(row.max()), 3),
            )
            for row, urgency_index in zip(probabilities, urgency_scores.argmax(axis=1), strict=True)
        ]
