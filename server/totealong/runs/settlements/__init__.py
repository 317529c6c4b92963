"""What a requester owes a runner."""
