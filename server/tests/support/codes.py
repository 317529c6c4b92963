"""Reads verification codes from the fake gateways."""

import re

from totealong.gateways import get_gateways


def get_emailed_code():
    return re.search(r"\d{6}", get_gateways().mail.emails[-1]["body"]).group()


def get_sms_code():
    return re.search(r"\d{6}", get_gateways().sms.messages[-1]["body"]).group()


def get_incorrect_code(code):
    return "000001" if code == "000000" else "000000"
