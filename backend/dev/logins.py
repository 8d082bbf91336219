from dataclasses import dataclass

from jacaranda.models.users import Role


@dataclass(frozen=True)
class Login:
    role: Role
    name: str
    email: str
    password: str = "jacaranda-dev"


KARIN = Login(Role.OWNER, "Karin Lindqvist", "karin@example.com")
OLIVER = Login(Role.OWNER, "Oliver Bennett", "oliver@example.com")
ANNEKE = Login(Role.OWNER, "Anneke de Vries", "anneke@example.com")
STEFAN = Login(Role.OWNER, "Stefan Keller", "stefan@example.com")
MATEO = Login(Role.CREW, "Mateo Ruiz", "mateo@example.com")
CARMEN = Login(Role.CREW, "Carmen Ortega", "carmen@example.com")
JAVIER = Login(Role.CREW, "Javier Molina", "javier@example.com")
INES = Login(Role.SUPPORT, "Inés Navarro", "ines@example.com")

LOGINS = [KARIN, OLIVER, MATEO, CARMEN, JAVIER, INES]
# These fill the queue and the crews' days, and are left out of the login picker.
OTHER_OWNERS = [ANNEKE, STEFAN]
