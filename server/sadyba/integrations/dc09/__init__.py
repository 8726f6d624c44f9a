"""SIA DC-09, the protocol in which alarm hubs report to a monitoring station."""
