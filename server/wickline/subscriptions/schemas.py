from wickline.plans.limits import Plan, PlanLimits
from wickline.schema import ApiModel


class PlanDescription(ApiModel):
    plan: Plan
    limits: PlanLimits
