from sadyba.core.api import Router

routes = Router("bills")
