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
MATEO = Login(Role.CREW, "Mateo Ruiz", "mateo@example.com")
CARMEN = Login(Role.CREW, "Carmen Ortega", "carmen@example.com")
JAVIER = Login(Role.CREW, "Javier Molina", "javier@example.com")
INES = Login(Role.SUPPORT, "Inés Navarro", "ines@example.com")

LOGINS = [KARIN, OLIVER, MATEO, CARMEN, JAVIER, INES]
