from uuid import uuid4

from tests.support.signing import PDF_CONTENT, Visit


def send_report(organisation, client, recipient):
    """Sign a visit with a delivery to `recipient`, upload its PDF and return the delivery's id."""
    delivery = {"id": uuid4(), "recipients": [recipient], "language": "en"}
    entry = Visit(organisation, client).build_signing_entry(delivery=delivery)
    assert client.push_entry(entry)["status"] == "accepted"
    assert client.upload_file(entry["payload"]["pdf"]["id"], PDF_CONTENT).status_code == 201
    return delivery["id"]
