from sqlalchemy import create_engine

from walkdown.extensions import db


def test_liveness_needs_no_site_or_login(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_readiness_passes_when_dependencies_are_available(client):
    response = client.get("/ready")

    assert (response.status_code, response.json["status"]) == (200, "ok")


def test_readiness_fails_without_the_database(client, monkeypatch):
    missing_database_url = db.engine.url.set(database=f"{db.engine.url.database}_missing")
    monkeypatch.setitem(db.engines, None, create_engine(missing_database_url))

    response = client.get("/ready")

    assert (response.status_code, response.json["checks"]["database"]) == (503, False)


def test_readiness_fails_without_the_media_directory(app, client, monkeypatch, tmp_path):
    monkeypatch.setitem(app.config, "MEDIA_ROOT", tmp_path / "unmounted")

    response = client.get("/ready")

    assert (response.status_code, response.json["checks"]["mediaRoot"]) == (503, False)
