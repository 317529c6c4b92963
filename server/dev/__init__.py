"""Development entry point, fake gateways and demo data. Not part of the built package."""
