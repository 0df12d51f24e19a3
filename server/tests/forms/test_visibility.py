import json
from pathlib import Path

import pytest

from checkahead.forms.questions import Condition, Question
from checkahead.forms.visibility import list_visible_questions

FIXTURE_PATH = Path(__file__).parent.parent / "fixtures" / "question_visibility.json"
FIXTURE = json.loads(FIXTURE_PATH.read_bytes())


@pytest.mark.parametrize(
    "case", FIXTURE["conditions"], ids="{type} {answer!r} {operator} {value}".format_map
)
def test_condition_decides_visibility(case):
    condition = Condition(question_id="source", operator=case["operator"], value=case["value"])
    source = Question(id="source", text="Source", type=case["type"])
    target = Question(id="target", text="Target", type="text", conditions=[condition])

    visible_questions = list_visible_questions([source, target], {"source": case["answer"]})

    assert (target in visible_questions) == case["expected"]


@pytest.mark.parametrize("case", FIXTURE["questionnaires"], ids="{name}".format_map)
def test_answers_decide_visible_questions(case):
    questions = [Question(text="Question", **fields) for fields in case["questions"]]

    visible_questions = list_visible_questions(questions, case["answers"])

    assert [question.id for question in visible_questions] == case["expectedVisibleIds"]
