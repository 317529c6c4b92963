"""In-app notifications, device tokens and push delivery."""
