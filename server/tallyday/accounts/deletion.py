"""Deletion of an account with all its data."""

from sqlalchemy import delete

from tallyday.auth.codes import consume_code
from tallyday.extensions import db
from tallyday.models.users import DeletedAccount, SignInCode, User


def delete_account(user: User, code: str) -> None:
    consume_code(user.email, code, "account_deletion")
    db.session.execute(delete(SignInCode).filter_by(email=user.email))
    # Every table with a user's data has a cascading foreign key.
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.add(DeletedAccount(id=user.id))
    db.session.commit()
