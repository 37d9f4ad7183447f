"""A valid request for every route and entry handler, with the actors that may send it."""
