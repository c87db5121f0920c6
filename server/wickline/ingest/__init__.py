"""The ingest process: the only writer of market data."""
