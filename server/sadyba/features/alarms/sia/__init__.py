"""The monitoring station to which the houses' hubs report over SIA DC-09."""
