"""Circles, memberships, invites and the friendships that follow from them."""
