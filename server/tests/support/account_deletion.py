import re


def request_deletion_code(owner):
    assert owner.http_client.post("/account/deletion-code").status_code == 204
    latest_message = owner.http_client.get("/dev/inbox/messages").json[0]
    return re.search(r"\d{6}", latest_message["body"]).group()


def delete_account(owner, code):
    return owner.http_client.post("/account/deletion", json={"code": code})
