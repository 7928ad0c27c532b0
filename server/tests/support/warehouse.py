from uuid import UUID

from packreel.accounts.enums import Role
from packreel.accounts.models import UserRow
from packreel.accounts.schemas import NewAccount
from packreel.accounts.service import create_account
from packreel.auth.passwords import hash_password
from packreel.database import db
from tests.support.clients import Phone, Recorder

PASSWORD = "correct horse battery"
NEW_PASSWORD = "mango ladder river"


class Warehouse:
    """An account in Jakarta's time zone, with a signed-in supervisor."""

    def __init__(self, app, domain):
        self.app = app
        self.domain = domain
        new_account = NewAccount(
            name=domain,
            time_zone="Asia/Jakarta",
            email=f"mai@{domain}",
            display_name="Mai Nguyen",
            password=PASSWORD,
        )
        with app.app_context():
            self.id = str(create_account(new_account).account_id)
        self.supervisor = Phone(app, new_account.email, PASSWORD)

    def add_packer(self, display_name, password=PASSWORD):
        email = f"{display_name.split()[0].lower()}@{self.domain}"
        with self.app.app_context():
            packer = UserRow(
                account_id=UUID(self.id),
                email=email,
                display_name=display_name,
                role=Role.PACKER,
                password_hash=hash_password(password),
            )
            db.session.add(packer)
            db.session.commit()
        return Phone(self.app, email, password)

    def add_member(self, method, **fields):
        """Return the response to the supervisor's `POST /users`."""
        body = {"email": f"budi@{self.domain}", "displayName": "Budi Santoso", "role": "packer"}
        return self.supervisor.http.post("/users", json=body | {"method": method} | fields)

    def update_member(self, user, **fields):
        return self.supervisor.http.patch(f"/users/{user['id']}", json=fields)

    def reset_password(self, user, method):
        return self.supervisor.http.post(
            f"/users/{user['id']}/password-reset", json={"method": method}
        )

    def add_workstation(self, name):
        response = self.supervisor.http.post("/workstations", json={"name": name})
        return Recorder(self.app, response.json)
