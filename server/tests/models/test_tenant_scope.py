import pytest
from sqlalchemy import delete, exists, func, select, union_all, update
from sqlalchemy.exc import IntegrityError, StatementError
from sqlalchemy.orm import aliased

from tests.factories import create_account, create_group, list_records
from walkdown.extensions import db
from walkdown.models import Account, Base, Group, Tenant, TenantModel
from walkdown.models.tenant_scope import set_current_tenant_id, tenant_scope

GROUP_QUERIES = {
    "entity": lambda: select(Group),
    "column": lambda: select(Group.name),
    "expression": lambda: select(func.lower(Group.name)),
    "alias": lambda: select(aliased(Group).name),
    "subquery": lambda: select(select(Group.name).subquery()),
    "common table expression": lambda: select(select(Group.name).cte()),
    "union": lambda: union_all(select(Group.name), select(Group.name)),
    "join": lambda: select(Tenant.name).join_from(Tenant, Group, Group.tenant_id == Tenant.id),
    "exists": lambda: select(Tenant.name).where(exists().where(Group.name == "Foreign")),
    "count": lambda: select(func.count()).where(Group.name == "Foreign").having(func.count() > 0),
}


@pytest.fixture
def foreign_group(other_tenant):
    with tenant_scope(other_tenant.id):
        return create_group("Foreign")


def test_every_model_but_the_tenant_is_scoped():
    models = [mapper.class_ for mapper in Base.registry.mappers]

    assert [model for model in models if not issubclass(model, TenantModel)] == [Tenant]


@pytest.mark.parametrize("build_query", GROUP_QUERIES.values(), ids=GROUP_QUERIES)
def test_query_matches_only_the_current_tenant(foreign_group, build_query):
    with tenant_scope(foreign_group.tenant_id):
        assert db.session.execute(build_query()).all() != []

    assert db.session.execute(build_query()).all() == []


@pytest.mark.parametrize("statement", [update(Group).values(name="Renamed"), delete(Group)])
def test_bulk_write_does_not_change_other_tenants(foreign_group, statement):
    db.session.execute(statement)
    db.session.commit()

    assert foreign_group.name == "Foreign"


def test_relationship_stays_in_its_tenant_when_ids_are_equal(foreign_group):
    create_group("Own", id=foreign_group.id)
    create_account(group_id=foreign_group.id)
    db.session.expunge_all()

    assert [account.group.name for account in list_records(Account)] == ["Own"]


def test_database_refuses_a_reference_to_another_tenant(foreign_group):
    with pytest.raises(IntegrityError):
        create_account(group_id=foreign_group.id)


def test_query_without_a_current_tenant_matches_nothing(foreign_group):
    set_current_tenant_id(None)

    assert list_records(Group) == []


def test_insert_without_a_current_tenant_fails(app):
    db.session.add(Group(name="Orphan"))

    with pytest.raises(StatementError, match="No current tenant"):
        db.session.flush()


def test_all_tenants_option_removes_the_filter(foreign_group):
    statement = select(Group.name).execution_options(all_tenants=True)

    assert db.session.scalars(statement).all() == ["Foreign"]
