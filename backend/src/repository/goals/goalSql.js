import { OWNERS_TODAY_SQL } from "../ownersDaySql.js";

// The twins of rules/goals, as expressions over a row of "goals". A property test holds the two together.

const PRODUCTION_OF_GOAL = `
  from production counted
  where counted."ownerId" = goals."ownerId"
    and counted."deletedAt" is null
    and counted.date between goals."startDate" and goals."endDate"`;

export const GOAL_ACTUAL_SQL = `
  case goals.metric
    when 'productionAmount' then (select coalesce(sum(counted.amount), 0) ${PRODUCTION_OF_GOAL})
    when 'productionCount' then (select count(*) ${PRODUCTION_OF_GOAL})
    else (
      select count(*)
      from tasks counted
      where counted."ownerId" = goals."ownerId"
        and counted.status = 'done'
        and counted."deletedAt" is null
        and counted."completedOn" between goals."startDate" and goals."endDate"
        and case
          when goals."activityTypeId" is not null then counted."activityTypeId" = goals."activityTypeId"
          else counted."activityTypeId" = any(array(
            select id from activity_types where "orgId" = goals."orgId" and "countsAsActivity"
          ))
        end
    )
  end`;

// This needs the owner joined as "users", and a :now binding.
export const GOAL_STATUS_SQL = `
  case
    when goals.status = 'archived' then 'archived'
    when ${GOAL_ACTUAL_SQL} >= goals.target then 'achieved'
    when ${OWNERS_TODAY_SQL} > goals."endDate" then 'missed'
    else 'active'
  end`;
