"""A stand-in for the exchange's REST API and for the sentiment feed."""
