from typing import NamedTuple

from walkdown.domain.enums import QuestionType


class QuestionTypeLabel(NamedTuple):
    label: str
    icon_name: str


QUESTION_TYPE_LABELS = {
    QuestionType.YES_NO: QuestionTypeLabel("Yes / No", "checkmark-circle"),
    QuestionType.SCORE: QuestionTypeLabel("Score", "star"),
    QuestionType.CHOICE: QuestionTypeLabel("Choice", "list"),
    QuestionType.NUMBER: QuestionTypeLabel("Number", "speedometer"),
    QuestionType.TEXT: QuestionTypeLabel("Text", "text"),
    QuestionType.PHOTO: QuestionTypeLabel("Photo", "camera"),
}
