"""Words what a billing run is missing."""

from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.core.text.formatting import format_money
from sadyba.features.bill_batches.plans import Charge
from sadyba.features.bill_batches.sales import describe_buyer_charge
from sadyba.features.billing_runs.schemas import BillingRunProblem
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.features.meters.announcements import get_meter_name
from sadyba.features.meters.models import Meter
from sadyba.features.tariffs.models import Tariff, TariffBasis
from sadyba.features.towns.models import House
from sadyba.spreadsheets.problems import ProblemSeverity


def build_run_error(code: str, message: str, hint: str) -> BillingRunProblem:
    return BillingRunProblem(severity=ProblemSeverity.ERROR, code=code, message=message, hint=hint)


def build_house_problem(
    severity: ProblemSeverity,
    code: str,
    house: House,
    problem: str,
    hint: str,
    meter_id: UUID | None = None,
) -> BillingRunProblem:
    return BillingRunProblem(
        severity=severity,
        code=code,
        message=_("House %(number)s: %(problem)s", number=house.address, problem=problem),
        hint=hint,
        house_id=house.id,
        house_number=house.address,
        meter_id=meter_id,
    )


def get_service_name(tariff: Tariff) -> str:
    return get_charge_name(tariff.utility, tariff.label)


def report_missing_quantity(tariff: Tariff, house: House) -> BillingRunProblem:
    match tariff.basis:
        case TariffBasis.PLOT_AREA:
            problem = _("the plot area is missing")
        case TariffBasis.FLOOR_AREA:
            problem = _("the floor area is missing")
        case _:
            problem = _("the number of residents is missing")
    hint = _("Fill it in, or exempt the house from “%(name)s”", name=get_service_name(tariff))
    return build_house_problem(
        ProblemSeverity.ERROR, f"{tariff.basis}_missing", house, problem, hint
    )


def report_large_amount(tariff: Tariff, house: House) -> BillingRunProblem:
    problem = _("“%(name)s” comes to too much", name=get_service_name(tariff))
    hint = _("A bill can't exceed %(amount)s", amount=format_money(MAX_AMOUNT_KOPECKS))
    return build_house_problem(ProblemSeverity.ERROR, "amount_too_large", house, problem, hint)


def report_cancelled_bill(tariff: Tariff, house: House) -> BillingRunProblem:
    problem = _("“%(name)s” was cancelled or changed by hand", name=get_service_name(tariff))
    hint = _("It isn't added again unless you choose that")
    return build_house_problem(ProblemSeverity.NOTICE, "bill_void", house, problem, hint)


def report_buyer_charge(charge: Charge) -> BillingRunProblem:
    message, hint = describe_buyer_charge(charge)
    return BillingRunProblem(
        severity=ProblemSeverity.NOTICE,
        code="house_sold",
        message=message,
        hint=hint,
        house_id=charge.house.id,
        house_number=charge.house.address,
    )


def check_meters(
    tariff: Tariff, house: House, meters: list[Meter], read_meters: dict[UUID, bool]
) -> list[BillingRunProblem]:
    """`read_meters` is the result of `load_read_meters`."""
    severity = ProblemSeverity.NOTICE
    if not meters:
        problem = _("no meter for “%(name)s”", name=get_service_name(tariff))
        hint = _("Nothing is charged. Add the meter, or exempt the house")
        return [build_house_problem(severity, "meter_missing", house, problem, hint)]
    notices = []
    for meter in meters:
        if meter.id not in read_meters:
            code = "reading_missing"
            problem = _("“%(meter)s” has no reading", meter=get_meter_name(meter))
            hint = _("Its next reading will bill this month too")
        elif not read_meters[meter.id]:
            code = "initial_value_missing"
            problem = _("“%(meter)s” has no initial value", meter=get_meter_name(meter))
            hint = _("Its first reading charges nothing until you enter one")
        else:
            continue
        notices.append(build_house_problem(severity, code, house, problem, hint, meter.id))
    return notices
