"""The wording that the register's spreadsheet and the weekly digest share."""

from roundbook.domain.enums import Language
from roundbook.domain.unit_states import UnitState

STATE_NAMES = {
    Language.EN: {
        UnitState.OVERDUE: "Overdue",
        UnitState.DEFECTIVE: "Defective",
        UnitState.NOT_REACHED: "Not reached",
        UnitState.DUE_SOON: "Due in 30 days",
        UnitState.LATER: "Later",
    },
    Language.AR: {
        UnitState.OVERDUE: "متأخرة",
        UnitState.DEFECTIVE: "بها عطل",
        UnitState.NOT_REACHED: "لم تُفحص",
        UnitState.DUE_SOON: "خلال 30 يومًا",
        UnitState.LATER: "لاحقًا",
    },
}
