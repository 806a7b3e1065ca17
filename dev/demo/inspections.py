"""Lakeview's past inspections. Scores differ by account and improve over time."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID, uuid4

import orjson

from dev.demo.answers import build_answer
from dev.demo.data_files import Definition
from dev.demo.photos import upload_photo
from dev.demo.schedules import PastOccurrence
from dev.demo.site import DemoSite
from walkdown.domain.enums import PhotoOwnerType
from walkdown.models import User
from walkdown.models.base import get_current_time
from walkdown.schemas.inspections import InspectionUploadSchema
from walkdown.services.inspections import store_inspection

# The dashboard shows 90 days and compares them with the 90 days before.
PERIOD_DAYS = 90
UNSCHEDULED_INSPECTION_COUNT = 40
PREVIOUS_PERIOD_INSPECTION_COUNT = 89
MAX_PHOTO_AGE = timedelta(days=21)
# Occurrences that were due in these last days stay uncompleted, so that phones show some overdue.
OVERDUE_DAYS = 2
MISSED_PROBABILITY = 0.06
LATE_PROBABILITY = 0.15

FAILURE_PROBABILITIES_BY_ACCOUNT = {
    "BUS": 0.36,
    "CPE": 0.17,
    "LHS": 0.13,
    "HCE": 0.10,
    "LAC": 0.08,
    "NMS": 0.06,
    "MEL": 0.05,
    "DO": 0.03,
}
ACCOUNTS_BY_TEMPLATE = {
    "fire_safety": ["BUS", "CPE", "DO", "HCE", "LAC", "LHS", "MEL", "NMS"],
    "restroom_check": ["BUS", "CPE", "HCE", "LAC", "LHS", "NMS"],
    "classroom_cleanliness": ["CPE", "HCE", "LHS", "MEL", "NMS"],
    "playground_safety": ["HCE", "MEL"],
    "kitchen_hygiene": ["CPE", "HCE"],
    "boiler_log": ["BUS", "LAC"],
    "roof_survey": ["BUS", "LHS"],
}


@dataclass(frozen=True)
class InspectionPlan:
    """An inspection to store."""

    template_name: str
    account_code: str
    completed_at: datetime
    occurrence_id: UUID | None = None
    failed_question_id: str | None = None


def create_inspection_history(
    site: DemoSite, past_occurrences: list[PastOccurrence], random: Random
) -> None:
    plans = [
        *_plan_scheduled_inspections(site, past_occurrences, random),
        *_plan_unscheduled_inspections(site, UNSCHEDULED_INSPECTION_COUNT, 1, random),
        *_plan_unscheduled_inspections(site, PREVIOUS_PERIOD_INSPECTION_COUNT, PERIOD_DAYS, random),
        InspectionPlan("kitchen_hygiene", "HCE", get_current_time() - timedelta(minutes=2)),
    ]
    for plan in plans:
        upload_inspection(site, plan, random)


def upload_inspection(site: DemoSite, plan: InspectionPlan, random: Random) -> UUID:
    inspector = site.users["technician" if plan.template_name == "boiler_log" else "inspector"]
    template = site.templates[plan.template_name]
    duration = timedelta(minutes=len(template.questions) + random.randint(2, 12))
    payload = {
        "id": uuid4(),
        "templateId": template.id,
        "templateVersion": 1,
        "accountId": site.account_ids[plan.account_code],
        "occurrenceId": plan.occurrence_id,
        "startedAt": plan.completed_at - duration,
        "completedAt": plan.completed_at,
        "answers": _answer_questions(site, plan, inspector, random),
    }
    store_inspection(inspector, InspectionUploadSchema().loads(orjson.dumps(payload)))
    return payload["id"]


def _answer_questions(
    site: DemoSite, plan: InspectionPlan, inspector: User, random: Random
) -> list[Definition]:
    age = get_current_time() - plan.completed_at
    age_factor = min(0.5 + age.days / PERIOD_DAYS, 1.35)
    probability = FAILURE_PROBABILITIES_BY_ACCOUNT[plan.account_code] * age_factor
    answers = []
    for question in site.templates[plan.template_name].questions:
        is_random_failure = random.random() < probability * question.get("failureFactor", 1)
        is_failed = is_random_failure or question["id"] == plan.failed_question_id
        answer = build_answer(question, is_failed, random)
        if is_failed and "photo" in question and age < MAX_PHOTO_AGE:
            photo_id = upload_photo(
                inspector,
                question["photo"],
                PhotoOwnerType.ANSWER,
                answer["id"],
                plan.completed_at,
            )
            answer["photoIds"].append(photo_id)
        answers.append(answer)
    return answers


def _plan_scheduled_inspections(
    site: DemoSite, past_occurrences: list[PastOccurrence], random: Random
) -> list[InspectionPlan]:
    last_completed_date = site.tenant.today - timedelta(days=OVERDUE_DAYS + 1)
    plans = []
    for occurrence in past_occurrences:
        if occurrence.due_date > last_completed_date or random.random() < MISSED_PROBABILITY:
            continue
        delay = timedelta(days=1 if random.random() < LATE_PROBABILITY else 0)
        completed_at = choose_working_time(site, occurrence.due_date + delay, random)
        plans.append(
            InspectionPlan(
                occurrence.template_name, occurrence.account_code, completed_at, occurrence.id
            )
        )
    return plans


def _plan_unscheduled_inspections(
    site: DemoSite, inspection_count: int, min_age_days: int, random: Random
) -> list[InspectionPlan]:
    """Spread the inspections evenly over the period that ended `min_age_days` ago."""
    name_code_pairs = [
        (name, code) for name, codes in ACCOUNTS_BY_TEMPLATE.items() for code in codes
    ]
    random.shuffle(name_code_pairs)
    plans = []
    for index in range(inspection_count):
        template_name, account_code = name_code_pairs[index % len(name_code_pairs)]
        age = timedelta(days=min_age_days + index * (PERIOD_DAYS - 1) // inspection_count)
        completed_at = choose_working_time(site, site.tenant.today - age, random)
        plans.append(InspectionPlan(template_name, account_code, completed_at))
    return plans


def choose_working_time(site: DemoSite, day: date, random: Random) -> datetime:
    time_of_day = time(hour=random.randint(7, 15), minute=random.randint(0, 59))
    return datetime.combine(day, time_of_day, site.tenant.zone_info)
