"""Each user's five favourites."""
