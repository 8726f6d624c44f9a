from sadyba.core.access import OFFICE, Actor
from sadyba.core.http.deadline import UPLOAD_TIMEOUT_SECONDS
from sadyba.core.http.router import Router
from sadyba.features.billing_runs import operations
from sadyba.features.billing_runs.schemas import BillingRunCreate, BillingRunResponse

routes = Router("billing_runs")


@routes.post("/billing-runs", access=OFFICE, timeout_seconds=UPLOAD_TIMEOUT_SECONDS)
def create_billing_run(actor: Actor, json: BillingRunCreate) -> BillingRunResponse:
    """Preview with `dryRun`. Without it, bill what is new, or nothing (422) on an error."""
    return operations.run_billing(actor, json)
