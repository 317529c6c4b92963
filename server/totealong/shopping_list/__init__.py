"""My List and households."""
