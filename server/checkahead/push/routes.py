from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("push")
