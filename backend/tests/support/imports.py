import json
from io import BytesIO

from openpyxl import Workbook


def build_xlsx(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_import(client, content, kind="equipment", dry_run=False, mapping=None, **options):
    file = BytesIO(content.encode() if isinstance(content, str) else content)
    form = {"file": (file, "upload"), **options} | (
        {"mapping": json.dumps(mapping)} if mapping else {}
    )
    return client.post(f"/imports/{kind}", data=form, query_string={"dry_run": dry_run})


def list_errors(response):
    return [(error["row"], error["column"], error["code"]) for error in response.json["errors"]]
