from tests.support.access import ANY_USER, PUBLIC, Rule

RULES = {
    "check_health": Rule(PUBLIC),
    "sign_up": Rule(PUBLIC),
    "sign_in": Rule(PUBLIC),
    "sign_out": Rule(ANY_USER),
    "request_password_reset": Rule(PUBLIC),
    "confirm_password_reset": Rule(PUBLIC),
    "accept_invitation": Rule(PUBLIC),
    "get_profile": Rule(ANY_USER),
    "update_profile": Rule(ANY_USER),
}
