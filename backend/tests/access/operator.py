from tests.support.access import SUPPORT, Rule

RULES = {
    "list_audit_entries": Rule(SUPPORT),
}
