"""Demo data. It is stored through the same services as real data."""

from random import Random

from dev.demo.data_files import read_data_file
from dev.demo.inspections import create_inspection_history
from dev.demo.notices import create_notice_history
from dev.demo.receipt_times import backdate_receipt_times
from dev.demo.schedules import create_schedules
from dev.demo.site import create_interested_parties, create_site
from dev.demo.work_orders import create_current_work_orders, create_work_order_history
from walkdown.extensions import db
from walkdown.services.tenants import find_tenant_by_host_name, list_tenants

RANDOM_SEED = 7


def load_demo_data(host_name: str) -> None:
    """Load the three demo sites into a database that has none, with Lakeview at `host_name`."""
    other_definitions = [read_data_file("sites/harbour"), read_data_file("sites/millbrook")]
    tenants = list_tenants()
    if not tenants:
        print("Loading the demo data", flush=True)
        load_demo_site(host_name)
        for definition in other_definitions:
            create_site(definition, definition["hostName"])
            create_interested_parties(definition)
    elif find_tenant_by_host_name(other_definitions[-1]["hostName"]):
        # DEV_HOST may have changed since the data was loaded.
        lakeview = min(tenants, key=lambda tenant: tenant.created_at)
        lakeview.host_name = host_name
        db.session.commit()
    else:
        print("The database has other sites, or part of the demo data. Drop it to load the demo.")


def load_demo_site(host_name: str) -> None:
    """Create Lakeview Schools at `host_name`, with its history, and make it the current tenant."""
    # Every service call commits, which would reload the site and its users hundreds of times.
    db.session().expire_on_commit = False
    random = Random(RANDOM_SEED)
    definition = read_data_file("sites/lakeview")
    site = create_site(definition, host_name)
    past_occurrences = create_schedules(site, definition["schedules"])
    create_inspection_history(site, past_occurrences, random)
    create_work_order_history(site, random)
    create_current_work_orders(site, random)
    backdate_receipt_times()
    # After the history, so that nobody is sent a notice about it.
    create_interested_parties(definition)
    create_notice_history()
