from jacaranda.models.audit import AuditArea
from jacaranda.services.audit import record_audit_entry
from jacaranda.services.context import Actor, Context


def record_money_action(
    context: Context, agent: Actor, action: str, subject: str = "", amount_cents: int | None = None
) -> None:
    """`action` is a key of the locale table `billing.audit`."""
    title_key = f"billing.audit.{action}"
    record_audit_entry(
        context, agent, AuditArea.MONEY, title_key, subject=subject, amount_cents=amount_cents
    )
