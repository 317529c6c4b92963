class DeliveryError(Exception):
    """A gateway did not accept a mail or an SMS. The message quotes neither recipient nor text."""


class TransientDeliveryError(DeliveryError):
    """The gateway may accept the same message later."""
