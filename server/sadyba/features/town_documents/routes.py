from sadyba.core.http.router import Router

routes = Router("town_documents")
