import pytest
from sqlalchemy import delete

from dev.app import create_dev_app
from dev.database import create_temporary_database, migrate_database
from dev.inbox import dev_metadata
from dev.settings import DevSettings
from tallyday.extensions import db, limiter
from tests.support.owner import IsolatedContextClient, sign_in_owner


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield DevSettings(database_url=database_url)


@pytest.fixture(scope="session")
def app(settings):
    app = create_dev_app(settings)
    app.test_client_class = IsolatedContextClient
    migrate_database(app)
    return app


@pytest.fixture(autouse=True)
def isolate_test(app):
    """Run each test in an application context, and clear stored state afterwards."""
    with app.app_context():
        yield
        db.session.rollback()
        for table in [*reversed(db.metadata.sorted_tables), *dev_metadata.sorted_tables]:
            db.session.execute(delete(table))
        db.session.commit()
        limiter.reset()


@pytest.fixture
def http_client(app):
    return app.test_client()


@pytest.fixture
def owner(app):
    return sign_in_owner(app, "owner@example.com")


@pytest.fixture
def other_owner(app):
    return sign_in_owner(app, "other@example.com")
