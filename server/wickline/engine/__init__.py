"""Indicators, conditions, simulation and statistics over arrays of candles. Performs no I/O."""
