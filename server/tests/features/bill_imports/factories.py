def import_file(manager, content, **fields):
    content = content.encode() if isinstance(content, str) else content
    form = {"period": "2027-04", "dueDate": "2099-05-20", **fields}
    return manager.upload_file(content, "bills", "/bills/import", **form)


def preview_file(manager, content, **fields):
    response = import_file(manager, content, dryRun="true", **fields)
    assert response.status_code == 200, response.json
    return response.json
